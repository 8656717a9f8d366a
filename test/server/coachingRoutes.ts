import type { RouteFactory } from './routing';

export const SUGGESTED_TITLES = [
  'Create the $49 plan',
  'Update the pricing page',
  'E-mail current customers',
];

export const createCoachingRoutes: RouteFactory = () => ({
  'POST /decisions/:id/tasks/suggest': () => ({ titles: SUGGESTED_TITLES }),
});
