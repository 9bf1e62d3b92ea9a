export { default as bold } from '../../../../src/assets/fonts/Inter-Bold.ttf';
export { default as regular } from '../../../../src/assets/fonts/Inter-Regular.ttf';
export { default as semiBold } from '../../../../src/assets/fonts/Inter-SemiBold.ttf';
