import { Failure } from '@/lib/failure'

export const storageFull = (detail = 'Free some space on this device, then try again.') =>
  new Failure('There is not enough free space', detail)

export class AccessDenied extends Failure {
  constructor() {
    super(
      'Margent was not allowed to read that',
      'Save the files to a folder on this device, such as Audiobooks, then choose them again ' +
        'and allow access. If a folder is refused, choose the files inside it instead.',
    )
  }
}
