export { sha256 as sha256ForWriting } from '@/utils/sha256';
