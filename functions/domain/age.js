/** The age rule. Dates are 'YYYY-MM-DD' strings. */
export const MIN_AGE = 18;
export const UNDERAGE_MESSAGE = `You must be ${MIN_AGE} or older to join Liftfolk.`;

/** A birthday on 29 February falls on 1 March in a common year. */
export function calculateAge(birthDate, today) {
    const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
    const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
    return hasHadBirthday ? yearDifference : yearDifference - 1;
}

export function isAdult(birthDate, today) {
    return calculateAge(birthDate, today) >= MIN_AGE;
}
