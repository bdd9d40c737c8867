/**
 * Simulates the system text size, which the browser lacks: scales each text element by `fontScale`, up to its own
 * `maxFontSizeMultiplier`, and not at all if it sets `allowFontScaling` to false.
 */
export async function enlargeText(page, fontScale) {
  // react-native-web reports a constant font scale, on which the app's layout depends.
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });

  await page.addInitScript((scale) => {
    const scaledElements = new WeakSet();

    function getTextProps(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey]?.return;
      const props = {};
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
        props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
      }
      return props;
    }

    function scaleElement(element) {
      scaledElements.add(element);
      const { maxFontSizeMultiplier = scale, allowFontScaling = true } = getTextProps(element);
      if (!allowFontScaling) return;
      const factor = Math.min(scale, maxFontSizeMultiplier);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }

    new MutationObserver(() => {
      const elements = [...document.querySelectorAll('[style*="font-size"]:not(svg *), input')];
      elements.filter((element) => !scaledElements.has(element)).forEach(scaleElement);
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
