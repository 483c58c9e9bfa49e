/** The eight training categories. */
export const CATEGORY_LABELS = {
    push: 'Push',
    pull: 'Pull',
    legs: 'Legs',
    abs: 'Abs',
    cardio: 'Cardio',
    crossfit: 'Crossfit',
    bodybuilding: 'Bodybuilding',
    meals: 'Meals',
};

export const CATEGORIES = Object.keys(CATEGORY_LABELS);
