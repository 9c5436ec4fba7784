/** A visible control, by its role and its whole label. */
export const control = (scope, role, name) =>
  scope.getByRole(role, { name, exact: true }).filter({ visible: true });

export const button = (scope, name) => control(scope, 'button', name);

export const press = (scope, name) => button(scope, name).click();

export const choose = (scope, name) => control(scope, 'radio', name).click();

export const openTab = (page, name) => control(page, 'tab', name).click();

export const shownText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export async function pressEach(scope, ...names) {
  for (const name of names) await press(scope, name);
}

export const typeInto = (scope, name, text) => control(scope, 'textbox', name).fill(text);

export const toggleSwitch = (scope, name) => control(scope, 'switch', name).click();
