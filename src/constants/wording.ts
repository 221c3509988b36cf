export const DISCLAIMER =
  'Foods are listed for their protein content and are not recommendations.';

/** Marks a user's row whose food has left the catalogue. */
export const FOOD_GONE = 'Food no longer available';
