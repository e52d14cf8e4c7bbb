export const telegramOccasions = {
  special_day: {
    name: 'Special day',
    examples: 'Birthday, Bayram, anniversary',
    templates: [
      {
        title: 'Birthday',
        body: 'Happy birthday! May your new year be full of health, laughter and the people you love.',
      },
      {
        title: 'Bayram',
        body: 'Wishing you and your family a joyful Bayram. We may be far away, but our hearts are at your table.',
      },
      { title: 'Anniversary', body: 'Happy anniversary! Here’s to many more years side by side.' },
    ],
  },
  congratulation: {
    name: 'Congratulation',
    examples: 'Wedding, new baby, new job',
    templates: [
      {
        title: 'Wedding',
        body: 'Wishing you a lifetime of happiness together. We are so sorry we cannot be there to dance with you.',
      },
      {
        title: 'New baby',
        body: 'Welcome to the world, little one! Wishing your whole family health and happiness.',
      },
      {
        title: 'New job',
        body: 'Congratulations on your new role. You have earned it, and I wish you every success.',
      },
    ],
  },
  invitation: {
    name: 'Invitation',
    examples: 'Wedding, opening, dinner',
    templates: [
      {
        title: 'Wedding',
        body: 'We are getting married! It would mean so much to have you with us on our happiest day.',
      },
      {
        title: 'Opening',
        body: 'We are opening our doors, and would be honoured to welcome you at the ceremony.',
      },
      {
        title: 'Dinner',
        body: 'It has been far too long. Please join us for dinner: there is a place at our table for you.',
      },
    ],
  },
  other: {
    name: 'Other',
    examples: 'Thanks, get well, condolences',
    templates: [
      {
        title: 'Thank you',
        body: 'Thank you for your kindness and support. It meant more than I can say.',
      },
      {
        title: 'Get well soon',
        body: 'We are thinking of you and wishing you a full and speedy recovery.',
      },
      {
        title: 'Condolences',
        body: 'We are deeply sorry for your loss. Our thoughts are with you and your family.',
      },
    ],
  },
};
