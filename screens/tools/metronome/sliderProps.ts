export interface SliderProps {
  label: string;
  minimumValue: number;
  maximumValue: number;
  value: number;
  onSlidingStart: (value: number) => void;
  /** A keyboard or a screen reader changes the value without the two sliding events. */
  onValueChange: (value: number) => void;
  onSlidingComplete: (value: number) => void;
}
