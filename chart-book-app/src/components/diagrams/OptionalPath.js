import { Path } from 'react-native-svg';

/** A Path whose `d` may be empty. iOS gives an empty path a view with an infinite origin. */
export default function OptionalPath(props) {
  return props.d ? <Path {...props} /> : null;
}
