import type { Axes, FollowThrough, Speed, Trigger } from './decisionType';

type Profile = { name: string; description: string };

const PROFILES: Record<`${Speed}/${FollowThrough}/${Trigger}`, Profile> = {
  'fast/high/evidence': {
    name: 'The Pilot',
    description: 'You read the instruments, make the call, and land it.',
  },
  'fast/high/deadline': {
    name: 'The Sprinter',
    description:
      'With the finish line in sight, you start at once and run through it.',
  },
  'fast/high/dialogue': {
    name: 'The Captain',
    description:
      'You talk it through, set the course without delay, and bring the ship in.',
  },
  'fast/mid/evidence': {
    name: 'The Trader',
    description:
      'You move as soon as the numbers do, and hold the positions you believe in.',
  },
  'fast/mid/deadline': {
    name: 'The Reporter',
    description:
      'You decide fast with the clock running, and much of it makes the morning edition.',
  },
  'fast/mid/dialogue': {
    name: 'The Improviser',
    description:
      'You think out loud, commit on the spot, and play many of those ideas to the end.',
  },
  'fast/low/evidence': {
    name: 'The Scout',
    description:
      'You read the signs quickly, and find more trails than you have time to follow.',
  },
  'fast/low/deadline': {
    name: 'The Spark',
    description:
      'A close date lights you at once; the art is in keeping the fire fed.',
  },
  'fast/low/dialogue': {
    name: 'The Inventor',
    description:
      'One good conversation gives you an answer, and answers come faster than you can build them.',
  },
  'steady/high/evidence': {
    name: 'The Surveyor',
    description:
      'You take a few days, check the numbers, and then you deliver.',
  },
  'steady/high/deadline': {
    name: 'The Conductor',
    description:
      'You listen for a few bars, come in on the beat, and play to the last note.',
  },
  'steady/high/dialogue': {
    name: 'The Diplomat',
    description:
      'You hear every side, flushUpdates it within the week, and keep your word.',
  },
  'steady/mid/evidence': {
    name: 'The Navigator',
    description:
      'You take a few days to plot a course by the numbers, and sail it when the weather holds.',
  },
  'steady/mid/deadline': {
    name: 'The Editor',
    description:
      'You work on the draft until the date is near, and publish the ones that hold up.',
  },
  'steady/mid/dialogue': {
    name: 'The Advocate',
    description:
      'You argue the case until it convinces you, and take the strongest ones all the way.',
  },
  'steady/low/evidence': {
    name: 'The Cartographer',
    description: 'You map the ground with care; the next step is to walk it.',
  },
  'steady/low/deadline': {
    name: 'The Architect',
    description:
      'Your plans come together as the date nears, and many are ready to be built.',
  },
  'steady/low/dialogue': {
    name: 'The Storyteller',
    description:
      'You find your answer by telling it, and the ending is often still to be written.',
  },
  'slow/high/evidence': {
    name: 'The Watchmaker',
    description:
      'You measure for as long as it takes, and what you set in motion keeps running.',
  },
  'slow/high/deadline': {
    name: 'The Archer',
    description:
      'You hold your aim until the last moment, and then you rarely miss.',
  },
  'slow/high/dialogue': {
    name: 'The Judge',
    description:
      'You hear the whole case, take your time, and your ruling stands.',
  },
  'slow/mid/evidence': {
    name: 'The Scientist',
    description:
      'You wait until the data is in, and act on the results you trust.',
  },
  'slow/mid/deadline': {
    name: 'The Winemaker',
    description:
      'You let a choice ripen until the season calls it, and bottle the best of the harvest.',
  },
  'slow/mid/dialogue': {
    name: 'The Gardener',
    description:
      'You turn a question over until it is ready, and much of what you plant comes up.',
  },
  'slow/low/evidence': {
    name: 'The Astronomer',
    description:
      'You observe patiently and see a long way; the launch is the part still ahead.',
  },
  'slow/low/deadline': {
    name: 'The Mountaineer',
    description:
      'You wait at base camp for your window, and save some summits for another day.',
  },
  'slow/low/dialogue': {
    name: 'The Philosopher',
    description:
      'You follow a question all the way down, and often know the answer long before you act.',
  },
};

export function getProfile({ speed, followThrough, trigger }: Axes): Profile {
  return PROFILES[`${speed}/${followThrough}/${trigger}`];
}
