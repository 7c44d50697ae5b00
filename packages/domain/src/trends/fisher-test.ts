export interface Proportion {
  count: number;
  total: number;
}

function getLogBinomialCoefficient(setSize: number, subsetSize: number): number {
  let sum = 0;
  for (let index = 1; index <= subsetSize; index += 1) sum += Math.log((setSize - subsetSize + index) / index);
  return sum;
}

/** One-sided Fisher's exact test: the probability of at least group.count if group and others do not differ. */
export function getFisherPValue(group: Proportion, others: Proportion): number {
  const combinedCount = group.count + others.count;
  let logProbability =
    getLogBinomialCoefficient(group.total, group.count) +
    getLogBinomialCoefficient(others.total, others.count) -
    getLogBinomialCoefficient(group.total + others.total, combinedCount);
  let pValue = 0;
  for (let count = group.count; count <= Math.min(group.total, combinedCount); count += 1) {
    pValue += Math.exp(logProbability);
    const otherCount = combinedCount - count;
    // The ratio of the hypergeometric probabilities of count + 1 and count.
    logProbability += Math.log(((group.total - count) * otherCount) / ((count + 1) * (others.total - otherCount + 1)));
  }
  return pValue;
}
