import { readFixture } from '../../packages/core/tests/certificateFixtures'
import { describeCertificateImport } from './describeCertificateImport'

const { samples } = JSON.parse(readFixture('manifest.json'))

test.each(samples)("$file gives its manifest's result", async ({ file, password, expected }) => {
  expect(await describeCertificateImport(readFixture(file), password ?? undefined)).toEqual(expected)
})
