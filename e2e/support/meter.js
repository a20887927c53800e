/** Steps of the meter link and the file import. */

const HALF_HOUR_MS = 30 * 60 * 1000;

/** The meter number of the test home. */
export const METER_REF = '01234567890123';

/** Fills in the link form and returns the popup with the simulated Enedis's consent page. */
export async function openConsentPage(page) {
  await page.getByLabel('Meter number (PRM)').fill(METER_REF);
  await page.getByRole('checkbox').click();
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue to Enedis' }).click();
  return popupPromise;
}

/** Links METER_REF from the link form. */
export async function linkMeter(page) {
  const consentPage = await openConsentPage(page);
  await consentPage.getByRole('button', { name: 'Share my data' }).click();
  await page.getByRole('heading', { name: 'Your meter is linked' }).waitFor();
}

/** Returns an Enedis CSV file with a constant 1,000 W, which is 24 kWh a day, from a winter `firstDate`. */
export function buildMeterFile({ firstDate, dayCount, meterRef = METER_REF }) {
  const startMs = Date.parse(`${firstDate}T00:00:00Z`);
  const rows = Array.from({ length: dayCount * 48 }, (_, index) => {
    const endTime = new Date(startMs + (index + 1) * HALF_HOUR_MS).toISOString().slice(0, 19);
    return `${endTime}+01:00;1000`;
  });
  const header = [
    'Identifiant PRM;Type de donnees;Grandeur metier;Unite',
    `${meterRef};Courbe de charge;Consommation;W`,
  ];
  const buffer = Buffer.from([...header, 'Horodate;Valeur', ...rows].join('\n'));
  return { name: `Enedis_Conso_Heure_${firstDate}.csv`, mimeType: 'text/csv', buffer };
}

/** Presses the import screen's button and picks `files`. */
export async function chooseFiles(page, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose files|Import more files/ }).click();
  await (await chooserPromise).setFiles(files);
}
