name: iOS

on:
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-26
    timeout-minutes: 90
    env:
      IOS_TEAM_ID: ${{ vars.IOS_TEAM_ID }}
    defaults:
      run:
        working-directory: app/ios
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          working-directory: app
          bundler-cache: true
      - run: npm ci
        working-directory: .
      - run: bundle exec pod install

      - name: Archive
        run: |
          mkdir -p "$RUNNER_TEMP/ios"
          xcodebuild archive -workspace ReturnVisitTracker.xcworkspace -scheme ReturnVisitTracker \
            -destination generic/platform=iOS -archivePath "$RUNNER_TEMP/ios/ReturnVisitTracker.xcarchive" \
            CODE_SIGNING_ALLOWED=NO CURRENT_PROJECT_VERSION="$GITHUB_RUN_NUMBER" \
            SOURCEMAP_FILE="$RUNNER_TEMP/ios/main.jsbundle.map"

      - name: Sign for the App Store
        if: env.IOS_TEAM_ID != ''
        env:
          KEY: ${{ secrets.APP_STORE_CONNECT_KEY }}
          KEY_ID: ${{ secrets.APP_STORE_CONNECT_KEY_ID }}
          ISSUER_ID: ${{ secrets.APP_STORE_CONNECT_ISSUER_ID }}
        run: |
          cd "$RUNNER_TEMP"
          printenv KEY > key.p8
          /usr/libexec/PlistBuddy -c 'Add :method string app-store-connect' -c "Add :teamID string $IOS_TEAM_ID" export.plist
          xcodebuild -exportArchive -archivePath ios/ReturnVisitTracker.xcarchive -exportPath ios \
            -exportOptionsPlist export.plist -allowProvisioningUpdates -authenticationKeyPath "$PWD/key.p8" \
            -authenticationKeyID "$KEY_ID" -authenticationKeyIssuerID "$ISSUER_ID"

      - uses: actions/upload-artifact@v4
        with:
          name: ios
          if-no-files-found: error
          path: ${{ runner.temp }}/ios
