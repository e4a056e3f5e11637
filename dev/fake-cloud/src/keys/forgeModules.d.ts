// Each module adds its part to the object that `node-forge/lib/forge` exports.
declare module 'node-forge/lib/mgf'
declare module 'node-forge/lib/pss'
declare module 'node-forge/lib/sha256'
declare module 'node-forge/lib/sha512'
