export { PairingScreen as default } from '@/readalong/pairing/PairingScreen'
