import { Button } from './Button';
import { AppText } from './AppText';

/** Says what else was searched for: "shrimp", when "prawns" was typed. */
export function OtherNamesLine({ names }: { names: string[] }) {
  if (names.length === 0) return null;
  return (
    <AppText variant="small" colour="secondary">
      Also searched for{' '}
      <AppText variant="small" weight="bold">
        {names.join(', ')}
      </AppText>
    </AppText>
  );
}

export function DidYouMean({
  text,
  kind,
  onPress,
}: {
  text: string;
  kind?: 'soft';
  onPress(): void;
}) {
  return (
    <Button kind={kind} label={`Did you mean ${text}?`} onPress={onPress} />
  );
}
