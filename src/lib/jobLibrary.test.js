import { expect, it } from "vitest";

import { groupJobsBySystem, LIBRARY_JOBS } from "./jobLibrary";

const IGNORED_WORDS = new Set(["a", "and", "for", "in", "its", "of", "on", "the", "to", "with"]);
const MAX_WORD_OVERLAP = 0.7;

function listWords(text) {
  const words = text.toLowerCase().match(/[a-z]+/g);
  const significantWords = words.filter((word) => !IGNORED_WORDS.has(word));
  return [...new Set(significantWords.map((word) => word.replace(/s$/, "")))];
}

/** The Jaccard index of two lists of distinct words. */
function calculateOverlap(firstWords, secondWords) {
  const sharedCount = firstWords.filter((word) => secondWords.includes(word)).length;
  return sharedCount / (firstWords.length + secondWords.length - sharedCount);
}

it("has 844 distinct job ids", () => {
  expect(new Set(LIBRARY_JOBS.map((job) => job.id)).size).toBe(844);
});

it("has the expected job count in each of 24 systems", () => {
  expect(groupJobsBySystem(LIBRARY_JOBS).map((group) => group.jobs.length)).toEqual([
    62, 48, 30, 62, 50, 40, 28, 34, 40, 32, 30, 34, 30, 24, 28, 40, 28, 20, 46, 28, 42, 32, 16, 20,
  ]);
});

it("uses only the characters that the search index handles", () => {
  expect(LIBRARY_JOBS.filter((job) => !/^[A-Za-z0-9 ,'-]+$/.test(job.text))).toEqual([]);
});

it("has no two jobs with nearly the same words", () => {
  const jobs = LIBRARY_JOBS.map(({ text }) => ({ text, words: listWords(text) }));

  const similarPairs = jobs.flatMap((job, index) =>
    jobs
      .slice(index + 1)
      .filter((other) => calculateOverlap(job.words, other.words) > MAX_WORD_OVERLAP)
      .map((other) => [job.text, other.text]),
  );

  expect(similarPairs).toEqual([]);
});
