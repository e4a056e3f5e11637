import type { FileProblem } from '@keystow/core/certificates'
import type { MessageDescriptor } from '@lingui/core'
import { msg } from '@lingui/core/macro'
import { i18n } from '../../locales/i18n'

const PROBLEM_TEXTS: Record<FileProblem, Record<'title' | 'message', MessageDescriptor>> = {
  empty_file: { title: msg`This file is empty`, message: msg`Download or export it again, and choose the new copy.` },
  file_too_large: {
    title: msg`This file is over 1 MB`,
    message: msg`A certificate file is usually a few kilobytes. Check that you chose the right one.`,
  },
  unrecognized_format: {
    title: msg`This isn't a certificate file`,
    message: msg`Keystow reads PFX, P12, PEM, DER and PKCS #7, whatever the file's name.`,
  },
  malformed_file: {
    title: msg`This file is damaged or incomplete`,
    message: msg`Download or export it again, and choose the new copy.`,
  },
  password_required: {
    title: msg`This file needs a password`,
    message: msg`It holds an encrypted private key.`,
  },
  wrong_password: {
    title: msg`Wrong password`,
    message: msg`Check it and try again. If it is right, the file is damaged.`,
  },
  unsupported_encryption: {
    title: msg`Keystow can't open this kind of encryption`,
    message: msg`Export the file again with AES-256.`,
  },
  unsupported_key_type: {
    title: msg`Azure doesn't support this kind of key`,
    message: msg`Use an RSA key, or an EC key on P-256, P-256K, P-384 or P-521.`,
  },
  too_many_iterations: {
    title: msg`This file would take too long to open`,
    message: msg`Export it again with at most 600,000 password iterations.`,
  },
  no_private_key: {
    title: msg`This file has no private key`,
    message: msg`Azure needs the certificate and its key in one file. If an authority sent it to you, merge it into its request instead.`,
  },
  multiple_private_keys: {
    title: msg`This file has several private keys`,
    message: msg`Export one certificate with its key, and choose that file.`,
  },
  no_certificate: {
    title: msg`This file has no certificate`,
    message: msg`It may hold only a key or a signing request.`,
  },
  key_does_not_match_certificate: {
    title: msg`The key doesn't match the certificate`,
    message: msg`The private key in this file belongs to another certificate.`,
  },
  certificate_does_not_match_request: {
    title: msg`This certificate is for another request`,
    message: msg`Ask the authority to sign the current signing request.`,
  },
}

export function describeFileProblem(problem: FileProblem): { title: string; message: string } {
  const { title, message } = PROBLEM_TEXTS[problem]
  return { title: i18n._(title), message: i18n._(message) }
}
