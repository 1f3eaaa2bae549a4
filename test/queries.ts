import {screen} from '@testing-library/react-native';

/** Returns the project ID of each rendered ProjectRow. */
export function listProjectRowIds(): string[] {
  return screen
    .queryAllByTestId(/^project-row-/)
    .map(row => row.props.testID.replace('project-row-', ''));
}
