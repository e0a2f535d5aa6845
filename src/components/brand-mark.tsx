import { Image } from 'expo-image';

export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      source={require('@/assets/images/mark.png')}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
