import { aDevice, aPostIn } from '@test/support/posts';

import { NETWORKS } from './world';
import { fillPost, open, tap, tapBeside } from '../support/user';

const NEIGHBOURS = [aDevice(), aDevice(), aDevice(), aDevice()];

const ownPosts =
  (...states) =>
  (model) =>
    model.posts.filter(({ state }) => states.includes(state));
const othersPosts = ({ posts, blocked }) =>
  posts.filter(({ author, listed, unwanted }) => author && listed && !unwanted && !blocked.includes(author));

export const POST_MOVES = {
  'write post': {
    weight: 2,
    async run({ model, text }) {
      await fillPost(text);
      model.posts.push({ text, mode: model.mode, town: model.places[0].town, state: 'pending', isUp: false });
      await tap('Post');
    },
  },
  'retry post': {
    weight: 2,
    on: (model) =>
      ownPosts(
        'pending',
        'failed',
      )(model)
        .slice(-1)
        .filter(({ state }) => state === 'failed'),
    async run(_world, post) {
      await open('/posts/mine');
      await tapBeside(post.text, 'Retry');
      post.state = 'pending';
    },
  },
  'discard post': {
    on: (model) => ownPosts('pending', 'failed')(model).slice(-1),
    async run(_world, post) {
      await open('/posts/mine');
      await tapBeside(post.text, 'Discard');
      await tap('Discard');
      Object.assign(post, { state: 'deleted', unwanted: true });
    },
  },
  'delete post': {
    on: ownPosts('sent'),
    async run(_world, post) {
      await open(`/posts/${post.id}`);
      await tap('Delete', 'Delete');
      Object.assign(post, { state: 'deleted', unwanted: true });
    },
  },
  'neighbour posts': {
    weight: 3,
    on: () => NEIGHBOURS,
    async run({ app, model, text, network }, author) {
      const {
        mode,
        places: [{ town }],
      } = model;
      app.community.setTrouble();
      await app.community.createPost(aPostIn({ district: town.name, cell: town.cell, mode }, { caption: text }), author);
      app.community.setTrouble(NETWORKS[network]);
      model.posts.push({ text, mode, town, author, isUp: true });
      await tap('Refresh weather');
      if (network === 'good') expect(model.posts.at(-1).listed).toBe(true);
    },
  },
  'hide, report or block': {
    on: (model) => othersPosts(model).slice(-1),
    async run({ model, pick }, post) {
      await open(`/posts/${post.id}`);
      const choice = pick(['Hide', 'Report', 'Block']);
      await tap('Post options', choice);
      post.unwanted = true;
      if (choice === 'Block') model.blocked.push(post.author);
    },
  },
};
