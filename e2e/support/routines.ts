/** Opens the editor of a new routine and fills it in, without saving. */
export async function draftRoutine(app, name, movementNames) {
  await app.openTab('Routines');
  await app.pressButton('New routine');
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.pressButton('Add movements');
  for (const movementName of movementNames) {
    await app.page.getByRole('textbox', { name: 'Search movements' }).fill(movementName);
    await app.pressButton(new RegExp(`^${movementName},`));
  }
  await app.pressButton(/^Done/);
}
