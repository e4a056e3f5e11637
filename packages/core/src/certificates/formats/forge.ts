// The package's index would also bundle its TLS, SSH, RSA and hash code.
import 'node-forge/lib/asn1'
import 'node-forge/lib/des'
import 'node-forge/lib/rc2'
import forge from 'node-forge/lib/forge'

export { forge }
