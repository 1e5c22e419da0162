export { cn as classNames } from 'heroui-native/utils';
