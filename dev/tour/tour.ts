import type { Phone } from '../browser/gestures';
import { modulesIn } from '../modules-in';

export type Step = (phone: Phone) => Promise<unknown>;

/**
 * The way to each screen from the Dashboard, in any account that has cars and trips. The bench times each
 * last step, and the accessibility test checks and photographs where it leads.
 */
export type Stops = Record<string, Step[]>;

export const tab =
  (name: string): Step =>
  (phone) =>
    phone.tab(name);
export const tap =
  (name: string | RegExp): Step =>
  (phone) =>
    phone.tap(name);
export const type =
  (label: string, text: string): Step =>
  (phone) =>
    phone.type(label, text);
export const tapFirst =
  (name: RegExp): Step =>
  (phone) =>
    phone.tapFirst(name);

export async function toursByFeature(): Promise<[feature: string, stops: Stops][]> {
  const modules = await modulesIn<{ stops: Stops }>(new URL('stops/', import.meta.url));
  return modules.map(([feature, { stops }]) => [feature, stops]);
}
