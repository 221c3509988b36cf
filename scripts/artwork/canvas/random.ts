// A Lehmer (MINSTD) generator, so that the same seed gives the same picture.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

let state = 1;

export function seedRandom(seed: string) {
  state = [...seed].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % MODULUS,
    7,
  );
}

export function getRandom(min: number, max: number) {
  state = (state * MULTIPLIER) % MODULUS;
  return min + (state / MODULUS) * (max - min);
}

export const getJitter = (amplitude: number) =>
  getRandom(-amplitude, amplitude);

export const pickRandom = <T>(choices: readonly T[]) =>
  choices[Math.floor(getRandom(0, choices.length))];
