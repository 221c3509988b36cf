import { launch, onScreen, openTab, tapButton } from './app';

export const getReferenceCard = page =>
  onScreen(page.getByTestId('reference-card'));

export const getSummary = page => onScreen(page.getByTestId('protein-summary'));

export const getReadout = page => onScreen(page.getByTestId('readout'));

export const getSuggestions = page =>
  onScreen(page.getByTestId(/^suggestion-/));

export const getPregnancySwitch = page =>
  page.getByRole('switch', { name: 'Pregnant or breastfeeding' });

export const getOption = (page, name) =>
  page.getByRole('radio', { name, exact: true });

/** Launches or restarts the app, and opens the reference screen from Tools. */
export async function launchReference(page, query) {
  await launch(page, query);
  await openTab(page, 'tools');
  await tapButton(page, 'Daily protein reference');
}
