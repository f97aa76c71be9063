import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

const PHASE = 'Check the version of Xcode';
const ADVICE = 'Build Vialine with Xcode 26. Built with Xcode 27 or later, it does not launch.';

// Xcode 27 is 2700 here. Xcode lists a line that starts with "error:" among the build's errors.
const SCRIPT = `if [ "$XCODE_VERSION_MAJOR" -ge 2700 ]; then echo "error: ${ADVICE}"; exit 1; fi`;

/** iOS 27 launches an app built with Xcode 27 only if it uses scenes, which Expo 55 does not. */
const withXcodeCheck: ConfigPlugin = config =>
  withXcodeProject(config, mod => {
    const project = mod.modResults;
    const { uuid, firstTarget } = project.getFirstTarget();
    const phases: { comment: string }[] = firstTarget.buildPhases;
    if (phases.some(({ comment }) => comment === PHASE)) return mod;
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, uuid, {
      shellPath: '/bin/sh',
      shellScript: SCRIPT,
      alwaysOutOfDate: true,
    });
    // It was added last, and should run before the app is compiled.
    phases.unshift(...phases.splice(-1));
    return mod;
  });

export default withXcodeCheck;
