import foods from '../../src/data/foods.generated.json';
import { formatGroupRank } from '../../src/helpers/groupRank.helper';
import { readGroupRank } from '../../src/storage/groupRank.storage';
import { launchDatabase } from '../support/sqlite';

const BEANS_GROUP_ID = 16;

test('ranks every bean by protein, with a shared rank for ties', async () => {
  const db = await launchDatabase();
  const beans = foods.filter(food => food.groupId === BEANS_GROUP_ID);
  const amounts = beans.map(food => food.proteinPer100g).sort((a, b) => b - a);
  expect(beans).toHaveLength(290);
  for (const food of beans) {
    const index = amounts.indexOf(food.proteinPer100g);
    expect(await readGroupRank(db, food)).toEqual({
      rank: index + 1,
      isTied: amounts[index + 1] === food.proteinPer100g,
      foodCount: 290,
    });
  }
});

test.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [10, '10th'],
  [11, '11th'],
  [21, '21st'],
  [113, '113th'],
])('formats rank %i as %s', (rank, ordinal) => {
  expect(formatGroupRank({ rank, isTied: false, foodCount: 290 })).toBe(
    `${ordinal} of 290 foods`,
  );
});

test('marks a tied rank as joint', () => {
  expect(formatGroupRank({ rank: 2, isTied: true, foodCount: 9 })).toBe(
    'Joint 2nd of 9 foods',
  );
});
