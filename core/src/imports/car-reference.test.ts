import { expect, test } from 'vitest';
import { carKey, carsMatching } from './car-reference';

const accentedCar = { id: 'accented', name: 'Škoda Octavia', plate: 'MÜ-AB 1' };
const plainCar = { id: 'plain', name: 'Skoda Octavia' };

test('a name without its accents matches the car', () => {
  expect(carsMatching({ name: 'Skoda Octavia' }, [accentedCar])).toEqual([accentedCar]);
});

test('the exact name decides between cars that differ only in accents', () => {
  expect(carsMatching({ name: 'Skoda Octavia' }, [accentedCar, plainCar])).toEqual([plainCar]);
});

test('a plate without its umlaut is another plate', () => {
  expect(carsMatching({ plate: 'MU-AB 1' }, [accentedCar])).toEqual([]);
});

test('a car’s key keeps its accents', () => {
  expect(carKey({ name: 'Škoda Octavia' })).toBe('ŠKODAOCTAVIA');
});
