import 'fake-indexeddb/auto'
import { keyValueContract, secretsContract } from '@test/support/storageContracts'
import { keyValue } from './keyValue.web'
import { secrets } from './secrets.web'

describe('in a browser', () => {
  keyValueContract(keyValue)
  secretsContract(secrets)
})
