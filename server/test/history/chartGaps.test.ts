import { expect, test } from 'vitest';
import { findGaps } from '../../src/history/chartGaps.js';

function findGapTimes(timesSec, heartbeatSec, bucketSec = 15) {
  const spans = timesSec.map((timeSec) => ({ firstSec: timeSec, lastSec: timeSec }));
  const gaps = findGaps(spans, { heartbeatSec, bucketSec });
  return timesSec.filter((_, index) => gaps[index]);
}

test('three missed heartbeats are a gap, and two are not', () => {
  expect(findGapTimes([0, 60, 240, 300, 540, 600], 60)).toEqual([540]);
});

test('a heartbeat longer than the bucket makes no gaps', () => {
  expect(findGapTimes([0, 900, 1800], 900)).toEqual([]);
});

test('readings from before the heartbeat was shortened make no gaps', () => {
  expect(findGapTimes([0, 900, 1800, 1810, 1820], 10)).toEqual([]);
});

test('a lone reading between two outages has a gap on each side', () => {
  expect(findGapTimes([0, 60, 2000, 4000, 4060], 60)).toEqual([2000, 4000]);
});

test('readings a day apart are never joined', () => {
  expect(findGapTimes([0, 86_400, 172_800], 60)).toEqual([86_400, 172_800]);
});

test('a silence shorter than a bucket is not a gap', () => {
  expect(findGapTimes([0, 10, 200, 210], 10, 300)).toEqual([]);
});
