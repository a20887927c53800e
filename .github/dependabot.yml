version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule: { interval: weekly }
    groups:
      app: { update-types: [minor, patch] }
    # The Expo SDK decides these versions. Update them together with `npx expo install --fix`.
    ignore:
      - dependency-name: '*expo*'
      - dependency-name: '@react-native/*'
      - dependency-name: '@react-native-async-storage/*'
      - dependency-name: '@react-native-community/*'
      - dependency-name: 'react-native*'
      - dependency-name: react
      - dependency-name: react-dom
      - dependency-name: react-test-renderer

  - package-ecosystem: gomod
    directories: [/server, /server/tools]
    schedule: { interval: weekly }
    groups:
      server: { update-types: [minor, patch] }

  - package-ecosystem: docker
    directory: /server
    schedule: { interval: monthly }
