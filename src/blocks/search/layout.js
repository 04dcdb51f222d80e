/** The width of a doctor's card in the wide layout. */
export const RESULT_LIST_WIDTH = 400;
