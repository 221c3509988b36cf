import type { SourceMode } from './switches';

const SQL_BY_BUTTON_ID: Record<string, string> = {
  'expire-cache':
    "UPDATE nutrition_cache SET fetchedAt = strftime('%Y-%m-%dT%H:%M:%SZ', 'now', '-31 days')",
  'empty-cache': 'DELETE FROM nutrition_cache',
};

/** Applies `?source=`, and connects the panel in public/index.html to `setMode`. Browser only. */
export function connectSwitchPanel(
  sourceName: string,
  setMode: (mode: SourceMode) => void,
) {
  const panel = document.querySelector('#switch-panel')!;
  panel.querySelector('#source-name')!.textContent = sourceName;

  const url = new URL(location.href);
  for (const radio of panel.querySelectorAll('input')) {
    const mode = radio.value as SourceMode;
    if (mode === url.searchParams.get('source')) {
      radio.checked = true;
      setMode(mode);
    }
    radio.addEventListener('change', () => {
      setMode(mode);
      url.searchParams.set('source', mode);
      history.replaceState(null, '', url);
    });
  }

  for (const button of panel.querySelectorAll('button'))
    button.addEventListener('click', () =>
      previewSql(SQL_BY_BUTTON_ID[button.id]),
    );
}
