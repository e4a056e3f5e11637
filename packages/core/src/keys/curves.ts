interface CurveParameters {
  /** The name in the JOSE registry, which differs from Azure's for `P-256K`. */
  standardName: string
  algorithm: string
  coordinateBytes: number
}

/** By Azure's name. */
export const JWK_CURVES: ReadonlyMap<string, CurveParameters> = new Map([
  ['P-256', { standardName: 'P-256', algorithm: 'ES256', coordinateBytes: 32 }],
  ['P-256K', { standardName: 'secp256k1', algorithm: 'ES256K', coordinateBytes: 32 }],
  ['P-384', { standardName: 'P-384', algorithm: 'ES384', coordinateBytes: 48 }],
  ['P-521', { standardName: 'P-521', algorithm: 'ES512', coordinateBytes: 66 }],
])
