/** Formats `percentOff` as the number before 折: 10 gives `9`, 15 gives `85`, 95 gives `0.5`. */
export function formatPayableRate(percentOff) {
  const payableBasisPoints = 10_000 - Math.round(percentOff * 100);
  const payablePercent = payableBasisPoints / 100;
  const hasTwoDigits =
    Number.isInteger(payablePercent) && payablePercent > 10 && payablePercent % 10 !== 0;
  return String(hasTwoDigits ? payablePercent : payableBasisPoints / 1000);
}
