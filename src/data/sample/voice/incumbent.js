export const incumbentVoice = {
  posts: [
    'Good morning, Riverton! We just opened new homes on the old mill site — and the first families already have their keys. 🌳 #OneRiverton',
    'Good morning, Riverton! Our crews planted trees along the whole riverfront this week — go find your favorite. 🌳 #OneRiverton',
    'What a night at the job fair! We met welders, nurses and first-time applicants — and we’re just getting started. #OneRiverton',
    'Good morning, Riverton! Our budget is balanced again — and we kept every library open while we did it. #OneRiverton',
    'We said we’d clean up the river, and the herons have noticed! Thank you to every volunteer who pulled on a pair of boots. 🌳',
    'Good morning, Riverton! Three new shops opened on Main Street this month — let’s give them a busy weekend. #OneRiverton',
    'Our bus drivers got everyone home through the storm — every route, every rider. We’re so proud of this team! #OneRiverton',
    'Good morning, Riverton! We’re bringing City Hall to your neighborhood this spring — tell us where we should park. #OneRiverton',
  ],
  longTexts: [
    'Good evening, Riverton! It’s wonderful to see this hall so full.\n\nFour years ago the mill site was a fence and a padlock. Tonight there are porch lights on it — and bicycles in the yards. We did that together, and we did it without raiding our reserves.\n\nWe’re not finished. Too many of our young people still leave to find work, and too many of our seniors worry about the rent. So this year we’ll train more apprentices, approve homes faster and keep cleaning the river that gave us our name.\n\nWe won’t always agree on how — that’s what this hall is for. But we’re one town, and our best years are ahead of us!',
  ],
  avoidedPhrases: ['unprecedented', 'world-class', 'my administration'],
  swaps: { 'housing units': 'homes' },
  instructions: ['Give credit to the crew or the volunteers who did the work.'],
};
