import { bake, bakes } from './bake';
import { common, failure, tabs } from './common';
import { editor, problem } from './editor';
import { finish, history } from './log';
import { notices } from './notices';
import { recipe, recipes } from './recipe';
import { schedule } from './schedule';
import { settings } from './settings';

export const en = {
  bake,
  bakes,
  common,
  editor,
  failure,
  finish,
  history,
  notices,
  problem,
  recipe,
  recipes,
  schedule,
  settings,
  tabs,
};
