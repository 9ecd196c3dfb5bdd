export const candidateVoice = {
  posts: [
    'Neighbors, we filled the room last night. Thank you. We’re not done yet. #Ward3',
    'Neighbors, we knocked on a lot of doors today. You told us about rent. You told us about buses. We’re listening. #Ward3',
    'The crosswalk on Elm Street is still dark. Kids use it every morning. We can fix that. #Ward3',
    'Neighbors, the library is open late again. You asked for it. You showed up. That’s how we win. #Ward3',
    'Neighbors, a bus that doesn’t come isn’t a bus. It’s a long walk home. We can do better. #Ward3',
    'Coffee is on us this Saturday. Bring a question. Bring a friend. We’ll bring the chairs. #Ward3',
    'Neighbors, rents went up again. Paychecks didn’t. We need more homes, and we need them close to work. #Ward3',
    'Neighbors, it rained all morning and you still came out. We won’t forget it. Dry socks next time.',
    'Neighbors, the budget is where promises get real. We’re reading every page. Come read it with us. #Ward3',
  ],
  longTexts: [
    'Neighbors, thank you for coming. It’s a school night. We know what it took to get here.\n\nMy mother cleaned offices downtown. She rode the last bus home. When it was late, we waited at the window. When it didn’t come, she walked.\n\nThat’s why we’re here. A city should work for the people who keep it running. It isn’t a big idea. It’s a bus on time. It’s a rent you can pay. It’s a light at the crosswalk.\n\nWe won’t get there with one speech. We’ll get there door by door. So take a clipboard on your way out. Take a friend along. Ask people what they need, and write it down.\n\nLet’s get to work.',
    'Neighbors, we have three minutes, so we’ll be quick.\n\nThis budget cuts the night bus. On paper it’s one line. On our street it’s a nurse with no way home. It’s a cook who turns down a shift. It’s a student who drops the late class.\n\nWe went door by door and asked who rides it. The answer was simple. Everyone knows someone.\n\nWe know money is tight. We’ve read the numbers too. But we can’t balance the books on people who work while we sleep. There are other choices. We’ve brought a list, and we’re glad to go through it with you.\n\nKeep the route. Give it a year. Count the riders in the open.\n\nLet’s get to work.',
    'Neighbors, look around this room. A month ago we fit at one kitchen table.\n\nNobody here is paid. You came after work. You brought your kids. Some of you brought soup, and we’re grateful for that.\n\nHere’s the plan. We don’t have ads. We don’t have consultants. We have shoes. We’ll go door by door until we’ve met the whole ward.\n\nWhen someone opens up, don’t start with us. Start with them. Ask what’s broken. Ask what they love here. If they disagree, thank them anyway. We’ll be sharing a sidewalk long after the votes are counted.\n\nIt’s going to be cold. It’s going to be worth it.\n\nLet’s get to work.',
  ],
  avoidedPhrases: ['stakeholders', 'leverage', 'synergy', 'my opponent'],
  swaps: { utilize: 'use' },
  instructions: ['End with one thing people can do.', 'Name the street, not just the issue.'],
};
