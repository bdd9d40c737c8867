import { expect, test } from './support/fixtures';

test('a search and a style filter narrow the list, and a favorite survives a restart', async ({ app, page }) => {
  const movementTiles = app.getButton(/^[^,]+, [\w-]+ · /);
  await app.launchOnboarded();
  await app.openTab('Explore');
  await page.getByRole('textbox', { name: 'Search movements' }).fill('bridge');
  await expect(app.getButton(/^Single-leg bridge, Strength/)).toBeVisible();
  await app.pressButton('Style');
  await page.getByRole('checkbox', { name: 'Pilates' }).click();
  await expect(movementTiles).toHaveText([/^Glute bridge/, /^Shoulder bridge/]);

  await app.pressButton(/^Glute bridge,/);
  const favoriteButton = page.getByRole('checkbox', { name: 'Favorite', exact: true });
  await favoriteButton.click();
  await expect(favoriteButton).toBeChecked();

  await app.restart();
  await app.openTab('Explore');
  await page.getByRole('checkbox', { name: 'Favorites' }).click();
  await expect(movementTiles).toHaveText([/^Glute bridge/]);
});
