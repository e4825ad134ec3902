/** Returns one of the 1,000 UK mobile numbers that are reserved for fiction. */
export function createPhoneNumber(index) {
  return `+${447700900000 + (index % 1000)}`;
}
