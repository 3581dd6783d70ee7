// Property tests repeat exactly; SEED=n tries other inputs.
import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 114) });
