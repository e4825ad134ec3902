/** Returns `count` with the singular or the regular plural of `noun`: "1 member", "8 members". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
