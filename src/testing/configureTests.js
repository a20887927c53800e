import { configure } from '@testing-library/react-native';

// The first render of a file loads React Native's lazily required modules, which is slow on a small machine.
configure({ asyncUtilTimeout: 15_000 });
