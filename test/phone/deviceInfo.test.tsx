import { expect, test } from '@jest/globals';

import { createDeviceInfo } from '@/services/device/deviceSystem';

test("the model is Android's Build.MODEL", () => {
  expect(createDeviceInfo().model).toBe('Pixel 9');
});
