import { randomBytes } from 'node:crypto';

import { MAX_LOGO_LENGTH } from '@sitelog/protocol';
import { useTestServer } from '@sitelog/server/test/testServer';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { encodeLogo, getCompanyProfile, updateCompanyLogo, updateCompanyName } from '.';
import { createTestJpeg } from '../../test/factories';
import { createLogoSource } from '../../test/logoSource';
import { createPhonePair, createSyncPhone, syncInTurn } from '../../test/syncFixtures';
import { openTestStore } from '../../test/testStore';

const server = useTestServer({ runsWorkers: false });
const LOGO = 'data:image/png;base64,AAAA';

describe('the company profile', () => {
  it('removes a name that is blank', async () => {
    const { store } = await openTestStore();
    await updateCompanyName(store, 'Harlow Build');

    await updateCompanyName(store, '  ');

    expect((await getCompanyProfile(store)).name).toBeNull();
  });

  it('merges the name from one offline phone with the logo from another', async () => {
    const { phone, otherPhone } = await createPhonePair(server);
    for (const each of [phone, otherPhone]) each.setOffline(true);
    await updateCompanyName(phone.store, ' Harlow Build ');
    await updateCompanyLogo(otherPhone.store, LOGO);

    for (const each of [phone, otherPhone]) each.setOffline(false);
    await syncInTurn(phone, otherPhone, phone, otherPhone);

    for (const { store } of [phone, otherPhone]) {
      expect(await getCompanyProfile(store)).toMatchObject({ name: 'Harlow Build', logo: LOGO });
    }
  });

  it('stays apart from the profile of another account, which has the same id', async () => {
    const [phone, otherPhone] = [await createSyncPhone(server), await createSyncPhone(server)];
    await updateCompanyName(phone.store, 'Harlow Build');
    await updateCompanyName(otherPhone.store, 'Kestrel Homes');

    await syncInTurn(phone, otherPhone, phone);

    expect((await getCompanyProfile(phone.store)).name).toBe('Harlow Build');
  });
});

describe('encodeLogo', () => {
  it.each([
    [
      { width: 3000, height: 750 },
      { width: 800, height: 200 },
    ],
    [
      { width: 120, height: 60 },
      { width: 120, height: 60 },
    ],
  ])('turns an image of %j into a logo of %j', async (size, expectedSize) => {
    const logo = await encodeLogo(await createLogoSource(await createTestJpeg(size)));

    const png = Buffer.from(logo.split(',')[1], 'base64');
    expect(await sharp(png).metadata()).toMatchObject(expectedSize);
  });

  it('shrinks an image that does not compress until it fits', async () => {
    const raw = { width: 800, height: 800, channels: 4 };
    const noise = await sharp(randomBytes(800 * 800 * 4), { raw })
      .png()
      .toBuffer();

    const logo = await encodeLogo(await createLogoSource(noise));

    expect(logo.length).toBeLessThanOrEqual(MAX_LOGO_LENGTH);
  });
});
