import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './ui/Button';

export function AddStudentButton(props: Partial<Pick<ButtonProps, 'label' | 'variant'>>): ReactNode {
  const navigation = useNavigation();
  return (
    <Button label="Add Student" icon="add" onPress={() => navigation.navigate('StudentForm')} {...props} />
  );
}
