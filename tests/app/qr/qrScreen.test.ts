import type { DotArrangement } from '@dingdot/dev/scenarios/arrangeOwner';
import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import NativeSvgViewModule from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';

import { sendOwnerRequest } from '../support/backendRequests';
import { waitForIdle } from '../support/requestTracker';
import { setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: jest.fn() },
}));

const PNG_BASE64 = 'iVBORw0KGgo=';
const PAUSED_MESSAGE = "Paused. It won't ring until you resume.";

function setNativeImage(base64: string | undefined) {
  jest
    .mocked(NativeSvgViewModule.toDataURL)
    .mockImplementation((_viewTag, _options, callback) => callback(base64));
}

async function openQrScreen(dot: DotArrangement = { name: 'Front' }) {
  const app = await setUpOwner({ dots: [dot] });
  const location = `/dots/${app.tokens[0].dotId}/qr`;
  await app.launch({ location });
  return { ...app, location, exportService: app.services.exportService };
}

function getDisplayedUrl() {
  return screen.getByRole('img', { name: /^QR code for/ }).findByType(QRCode).props.value;
}

beforeEach(() => setNativeImage(PNG_BASE64));

test("the screen shows the ring URL's code with the dot's name", async () => {
  const { tokens } = await openQrScreen();

  expect(getDisplayedUrl()).toBe(tokens[0].ringUrl);
  expect(screen.getByRole('heading', { name: 'Front' })).toBeOnTheScreen();
  expect(screen.queryAllByText(PAUSED_MESSAGE)).toHaveLength(0);
});

test("a paused dot's code comes with a warning that it won't ring", async () => {
  await openQrScreen({ name: 'Front', status: 'paused' });

  expect(screen.getByText(PAUSED_MESSAGE)).toBeOnTheScreen();
});

test('after an offline restart, the code is shown and can be shared', async () => {
  const app = await openQrScreen();
  await app.goOffline();
  await app.launch({ location: app.location });

  await pressButton('Share or save');

  expect(getDisplayedUrl()).toBe(app.tokens[0].ringUrl);
  expect(app.exportService.getExports()).toHaveLength(1);
});

test('a dot that no longer exists is reported as deleted', async () => {
  const app = await setUpOwner();

  await app.launch({ location: '/dots/deleted-dot/qr' });

  expect(screen.getByRole('heading', { name: 'This dot was deleted' })).toBeOnTheScreen();
});

test('a revoked token replaces the code with a way to create a new one', async () => {
  const app = await openQrScreen();
  await sendOwnerRequest(app, 'POST', `/tokens/${app.tokens[0].token}/revoke`);
  await app.foreground();

  await pressButton('Open dot');

  expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
});

test('"Share or save" shares the PNG under a valid file name', async () => {
  const { exportService } = await openQrScreen({ name: 'A/B' });

  await pressButton('Share or save');

  expect(exportService.getExports()).toEqual([
    {
      kind: 'file',
      name: 'QR code - A B.png',
      mimeType: 'image/png',
      content: PNG_BASE64,
      encoding: 'base64',
    },
  ]);
});

test('"Print door sign" prints the sign', async () => {
  const { exportService } = await openQrScreen();

  await pressButton('Print door sign');

  expect(exportService.getExports()).toEqual([
    { kind: 'print', html: expect.stringContaining('Tap or scan to ring') },
  ]);
});

test('"Share PDF" shares the sign under the name of the dot', async () => {
  const { exportService } = await openQrScreen();

  await pressButton('Share PDF');

  expect(exportService.getExports()).toEqual([
    { kind: 'pdf', name: 'Door sign - Front.pdf', html: expect.stringContaining('>Front</text>') },
  ]);
});

test.each([
  ['Share or save', 'shareFile', "Couldn't export the QR code. Try again."],
  ['Print door sign', 'printHtml', "Couldn't print the door sign. Try again."],
  ['Share PDF', 'sharePdf', "Couldn't export the door sign. Try again."],
] as const)('a failure of "%s" is reported', async (buttonName, operation, message) => {
  const { exportService } = await openQrScreen();
  exportService.faults.fail(operation);

  await pressButton(buttonName);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('if iOS returns no image, the export fails and nothing is shared', async () => {
  const { exportService } = await openQrScreen();
  setNativeImage(undefined);

  await pressButton('Share or save');

  expect(await screen.findByText("Couldn't export the QR code. Try again.")).toBeOnTheScreen();
  expect(exportService.getExports()).toEqual([]);
});

test('other exports are disabled until the share sheet closes', async () => {
  const { exportService } = await openQrScreen();
  exportService.faults.hang('shareFile');

  await pressButton('Share or save');

  expect(screen.getByRole('button', { name: 'Print door sign' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();

  exportService.faults.release('shareFile');
  await waitForIdle();

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});
