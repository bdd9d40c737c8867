/** Changes the stored switches of a fake. They apply from the next `app.restart()`. */
export function setFakeSwitches(app, fakeName: 'fakePurchaseService' | 'fakeReminderScheduler', switches) {
  return app.page.evaluate(
    ([key, changes]) => {
      localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key] ?? '{}'), ...changes });
    },
    [`dev\\${fakeName}`, switches],
  );
}
