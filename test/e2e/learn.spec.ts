import { expect, test } from '../support/browser';
import { button } from '../support/locators';

test('a lesson shows its sources, and progress outlives a restart', async ({ app, page }) => {
  const sheet = page.getByRole('dialog');
  await app.launch('/learn', { settings: { translationEdition: 'pickthall' } });
  await button(page, 'Start').click();

  await button(page, 'Finish lesson').click();
  await expect(button(page, 'Continue: Prayer')).toBeInViewport();
  await button(page, 'Continue: Prayer').click();
  await expect(page).toHaveURL(/\/learn\/pillars-of-islam\/2$/);

  await button(page, 'Source: Sunan Abi Dawud 1067').click();
  await expect(sheet).toContainText('الْجُمُعَةُ');
  await expect(sheet).toContainText('The Friday prayer in congregation is a duty');
  await expect(sheet).toContainText('Graded sahih by al-Albani');
  await button(page, 'Close').click();
  await expect(sheet).toHaveCount(0);

  await button(page, /^Source: .* 4:103$/).click();
  await expect(sheet.getByRole('img', { name: /103$/ })).toBeVisible();
  await expect(sheet).toContainText('hath been enjoined on the believers');
  await button(page, 'Open in the Quran').click();
  await expect(page).toHaveURL(/\/quran\/page\/95/);

  await app.open('/learn');
  await expect(page).toHaveURL(/\/learn$/);
  await page.reload();
  await expect(page.getByTestId('next-lesson')).toContainText('lesson 2 of 5');
  await button(page, /^The pillars of Islam.*1 of 5 finished/).click();
  await button(page, /^The testimony of faith.*Finished/).click();
  await button(page, 'Mark as not finished').click();
  await expect(button(page, 'Finish lesson')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^The testimony of faith.*Start/)).toBeVisible();
});

test('Arabic lessons turn and cite, and a bad link says what is valid', async ({ app, page }) => {
  await app.launch('/learn/prayer/1', { lang: 'ar' });
  await expect(button(page, 'الدرس السابق')).toBeDisabled();
  await button(page, 'الدرس التالي').click();
  await expect(page.getByRole('heading', { name: 'الخطوة ٥' })).toBeVisible();
  await button(page, /^المصدر: .*٧٥٧$/).click();
  await expect(page.getByRole('dialog')).toContainText('الدرجة: صحيح');
  await expect(page.getByRole('dialog')).not.toContainText('When you stand');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const refusal = page.getByTestId('bad-link').filter({ visible: true });
  await app.open('/learn/prayer/6');
  await expect(refusal).toContainText('٥');
  await app.open('/learn/constructor');
  await expect(refusal).toContainText('لا توجد دورة');
});
