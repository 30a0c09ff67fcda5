export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const press = (scope, name) => button(scope, name).click();

export const answer = (page, name) => press(page.getByRole('dialog'), name);

/** Covered screens stay in the page, with the same ids. */
export const shown = (page, testID) => page.getByTestId(testID).filter({ visible: true });
