/** What the owner does and sees, in the words on the screen. Text must match whole; a pattern need not. */
export function ownerOf(page) {
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  return {
    control,
    tap: (name, role = 'button') => control(role, name).click(),
    choose: (name) => control('radio', name).click(),
    tick: (file) => control('checkbox', `Select ${file}`).click(),
    type: (label, text) => control('textbox', label).or(control('searchbox', label)).fill(text),
    text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }),
    row: (file) =>
      page
        .locator(`[role=button][aria-label^=${JSON.stringify(`${file}, `)}]`)
        .filter({ visible: true }),
    /** Taps a button on the sheet that is on top. */
    answer: (name) =>
      page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click(),
  };
}
