#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the part that imports nothing from Android.
# Requires kotlinc, kotlin and ktlint on PATH, and installed npm dependencies.
# Set KOTLIN_HOME when Kotlin is not from conda-forge.
set -euo pipefail
cd "$(dirname "$0")/.."

core_directory=modules/ohalso/android/src/main/java/com/ohalso/capture/core
assertions_jar=${KOTLIN_HOME:-$CONDA_PREFIX/libexec/kotlin}/lib/kotlin-test.jar
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative 'modules/**/*.kt' 'test/**/*.kt'

# 2.2 is the Kotlin version of React Native's Gradle build.
kotlinc -Werror -language-version 2.2 -api-version 2.2 \
  -classpath "$assertions_jar" -d "$output_directory" "$core_directory" test/android/kotlin

export KOTLIN_CLASSPATH="$output_directory:$assertions_jar"
kotlin -classpath "$KOTLIN_CLASSPATH" com.ohalso.capture.core.TestRunnerKt
npx vitest run --config test/android/vitest.kotlin.config.mts
