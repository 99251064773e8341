/** Few browsers can buzz, and the screen already shows what happened. */
export function buzzSuccess() {}
