import type { FoodGroup } from '../types/food.type';

const PLATE = 'fork-and-knife-with-plate';

/** USDA's 25 groups under short names, the protein-rich ones first. */
export const foodGroups: FoodGroup[] = [
  { id: 16, name: 'Beans', picture: 'beans' },
  { id: 5, name: 'Poultry', picture: 'poultry-leg' },
  { id: 15, name: 'Fish & seafood', picture: 'fish' },
  { id: 1, name: 'Dairy & eggs', picture: 'glass-of-milk' },
  { id: 13, name: 'Beef', picture: 'cut-of-meat' },
  { id: 10, name: 'Pork', picture: 'bacon' },
  { id: 17, name: 'Lamb, veal & game', picture: 'meat-on-bone' },
  { id: 12, name: 'Nuts & seeds', picture: 'chestnut' },
  { id: 7, name: 'Sausages & deli', picture: 'hot-dog' },
  { id: 20, name: 'Grains & pasta', picture: 'sheaf-of-rice' },
  { id: 11, name: 'Vegetables', picture: 'leafy-green' },
  { id: 9, name: 'Fruits', picture: 'red-apple' },
  { id: 8, name: 'Cereals', picture: 'bowl-with-spoon' },
  { id: 18, name: 'Bakery', picture: 'bread' },
  { id: 22, name: 'Ready meals', picture: PLATE },
  { id: 21, name: 'Fast food', picture: PLATE },
  { id: 36, name: 'Restaurant', picture: PLATE },
  { id: 35, name: 'Native foods', picture: PLATE },
  { id: 25, name: 'Snacks', picture: PLATE },
  { id: 6, name: 'Soups & sauces', picture: 'pot-of-food' },
  { id: 2, name: 'Herbs & spices', picture: 'herb' },
  { id: 14, name: 'Drinks', picture: 'cup-with-straw' },
  { id: 19, name: 'Sweets', picture: 'candy' },
  { id: 4, name: 'Fats & oils', picture: 'pouring-liquid' },
  { id: 3, name: 'Baby foods', picture: 'baby-bottle' },
];
