/** A custom grocery item whose `id` defaults to its label. */
export const buildItem = (label, overrides = {}) => ({
  id: label,
  foodId: null,
  label,
  quantityText: '',
  checked: false,
  createdAt: '2027-01-01T00:00:00.000Z',
  isFoodMissing: false,
  ...overrides,
});

export const getLabels = items => items.map(item => item.label);
