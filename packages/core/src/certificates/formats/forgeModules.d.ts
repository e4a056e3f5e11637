// node-forge's types describe only its index. Each module below adds its part to the object that `lib/forge` exports.
declare module 'node-forge/lib/forge' {
  import * as forge from 'node-forge'
  export default forge
}
declare module 'node-forge/lib/asn1'
declare module 'node-forge/lib/des'
declare module 'node-forge/lib/rc2'
